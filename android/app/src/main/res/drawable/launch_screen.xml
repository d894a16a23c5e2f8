<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="84dp" android:height="84dp" android:gravity="center">
        <shape>
            <corners android:radius="23dp" />
            <gradient android:angle="315" android:startColor="@color/tile_start" android:endColor="@color/tile_end" />
        </shape>
    </item>
    <item android:drawable="@drawable/icon_foreground" android:gravity="center" />
</layer-list>
