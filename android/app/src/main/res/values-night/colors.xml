<resources>
    <color name="launch_background">#001F6B</color>
    <color name="primary">#B3C3FF</color>
    <color name="window_background">#070C1F</color>
</resources>
