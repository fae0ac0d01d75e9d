<resources>
    <color name="background">#000000</color>
    <color name="primary">#34D399</color>
</resources>
