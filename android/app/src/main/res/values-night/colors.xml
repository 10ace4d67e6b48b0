<resources>
    <color name="header">#0C2F52</color>
    <color name="primary">#7DB9F5</color>
</resources>
