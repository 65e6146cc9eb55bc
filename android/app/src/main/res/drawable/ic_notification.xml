<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-28" android:translateY="-27">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38,32H55A22,22 0 0 1 55,76H38A4,4 0 0 1 34,72V60H45.5L49,65H60L66.5,54L60,43H49L45.5,48H34V36A4,4 0 0 1 38,32Z" />
    </group>
</vector>
