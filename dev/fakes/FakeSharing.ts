import type { SharingGateway } from '../../src/platform/files';

export class FakeSharing implements SharingGateway {
  readonly sharedFiles: { path: string; mimeType: string }[] = [];
  readonly viewedFiles: { path: string; mimeType: string }[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];

  async shareFile(path: string, mimeType: string) {
    this.sharedFiles.push({ path, mimeType });
  }

  async viewFile(path: string, mimeType: string) {
    this.viewedFiles.push({ path, mimeType });
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }
}
