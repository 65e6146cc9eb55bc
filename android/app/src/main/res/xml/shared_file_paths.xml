<paths>
    <files-path name="accounts" path="accounts/" />
</paths>
