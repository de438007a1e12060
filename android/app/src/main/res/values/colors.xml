<!-- The light colors of the same names in src/theme/colors.js. -->
<resources>
    <color name="header">#233E55</color>
    <color name="primary">#233E55</color>
</resources>
