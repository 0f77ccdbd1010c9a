<resources>
    <color name="accent">#2463EB</color>
    <color name="page">#FFFFFF</color>
    <color name="icon_background">#2463EB</color>
</resources>
