<resources>
    <color name="icon_background">#002682</color>
    <color name="launch_background">#002682</color>
    <color name="primary">#002682</color>
    <color name="window_background">#FFFFFF</color>
</resources>
