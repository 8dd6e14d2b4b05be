<!-- Android 12 and later. On earlier versions, allowBackup="false" disables both kinds of copy. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
