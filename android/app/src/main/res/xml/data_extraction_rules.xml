<!-- Android 12 and newer. Only the records: audio exceeds the backup quota, and the sync token stays on its device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/" />
    </device-transfer>
</data-extraction-rules>
