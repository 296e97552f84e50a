<!-- Android 11 and older. Only the records: audio exceeds the backup quota, and the sync token stays on its device. -->
<full-backup-content>
    <include domain="file" path="mmkv/" />
</full-backup-content>
