<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain's data, which another device cannot decrypt. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
