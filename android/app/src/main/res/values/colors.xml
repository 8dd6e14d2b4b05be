<resources>
    <!-- Keep these and values-night equal to the roles in src/theme/tokens.ts. -->
    <color name="screen_background">#FFFFFF</color>
    <color name="primary">#117A4B</color>

    <color name="ic_launcher_background">#117A4B</color>
</resources>
