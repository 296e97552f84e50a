<!-- Android 12 and newer. A cloud backup past its 25 MB quota is dropped whole, so only a transfer takes the covers. The sync token stays on its device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/" />
        <include domain="file" path="covers/" />
    </device-transfer>
</data-extraction-rules>
