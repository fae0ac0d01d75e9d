<resources>
    <color name="background">#FFFFFF</color>
    <color name="bootsplash_background">#0A5227</color>
    <color name="primary">#0A5227</color>
</resources>
