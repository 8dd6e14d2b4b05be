<resources>
    <color name="screen_background">#15171A</color>
    <color name="primary">#4CC38A</color>
</resources>
