export const en = {
  errors: {
    review_own_garage: "You can't review a garage that you own or work in.",
    review_job_incomplete: 'You can leave a review once the job is completed.',
    review_exists: 'You have already reviewed this job.',
  },
  changes: {
    reviewJob: 'Review garage',
  },
  title: 'Reviews',
  new: 'New',
  prompt: 'How was {{name}}?',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  comment: 'Comment',
  commentHint: "Your review is public, without your name. It can't be changed later.",
  send: 'Send review',
  sent: 'Thank you for your review',
  yourReview: 'Your review',
  verifiedCustomer: 'Verified customer',
  showMore: 'Show more reviews',
  emptyTitle: 'No reviews yet',
  emptyMessage: 'Customers can leave one after a completed job.',
};
