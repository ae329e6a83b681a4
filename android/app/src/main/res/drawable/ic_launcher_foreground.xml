<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M 48 15 c -15 0 -27 11.7 -27 26.3 C 21 58.5 39 73.7 45.4 80 a 3.7 3.7 0 0 0 5.2 0 C 57 73.7 75 58.5 75 41.3 75 26.7 63 15 48 15 Z" />
        <path
            android:fillColor="#1565C8"
            android:pathData="M 46.3 27.6 a 2.6 2.6 0 0 1 3.4 0 l 11.4 9.9 c 0.6 0.5 0.9 1.2 0.9 2 V 52 a 2.6 2.6 0 0 1 -2.6 2.6 H 36.6 A 2.6 2.6 0 0 1 34 52 V 39.5 c 0 -0.8 0.3 -1.5 0.9 -2 Z" />
        <path
            android:fillColor="#FFC24B"
            android:pathData="M 43 54.6 v -7.4 c 0 -3.2 2.7 -5.2 5 -6.8 2.3 1.6 5 3.6 5 6.8 v 7.4 Z" />
    </group>
</vector>
