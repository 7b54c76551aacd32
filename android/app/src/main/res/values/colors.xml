<resources>
    <color name="accent">#81B0FF</color>
    <color name="background">#1A1A1A</color>
</resources>
