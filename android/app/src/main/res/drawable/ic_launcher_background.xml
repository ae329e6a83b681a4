<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <path android:pathData="M 0 0 h 144 v 144 H 0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#3B96F2"
                android:startX="24"
                android:startY="24"
                android:endColor="#1257B0"
                android:endX="120"
                android:endY="120" />
        </aapt:attr>
    </path>
</vector>
