<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#000000"
        android:fillType="evenOdd"
        android:pathData="M45,31h18a14,14 0 0 1 14,14v18a14,14 0 0 1 -14,14h-18a14,14 0 0 1 -14,-14v-18a14,14 0 0 1 14,-14z M57.5,38.5L43.5,56.5h8.8L50.5,69.5L64.5,51.5h-8.8z" />
</vector>
