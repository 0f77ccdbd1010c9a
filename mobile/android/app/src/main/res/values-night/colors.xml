<resources>
    <color name="accent">#61A6FA</color>
    <color name="page">#11141D</color>
</resources>
