<!-- A 96 dp logo on the 288 dp canvas that the Android 12 splash screen expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:pathData="M 26 0 h 44 a 26 26 0 0 1 26 26 v 44 a 26 26 0 0 1 -26 26 H 26 A 26 26 0 0 1 0 70 V 26 A 26 26 0 0 1 26 0 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startColor="#3B96F2"
                    android:startX="0"
                    android:startY="0"
                    android:endColor="#1257B0"
                    android:endX="96"
                    android:endY="96" />
            </aapt:attr>
        </path>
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
