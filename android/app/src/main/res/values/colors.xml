<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#0A5FB4</color>
    <color name="tile_start">#1479D6</color>
    <color name="tile_end">#0B3F80</color>
    <color name="page">#EBF0F6</color>
</resources>
