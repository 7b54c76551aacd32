<!-- Overrides the paths of react-native-share's file provider: react-native-view-shot writes to either cache. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
