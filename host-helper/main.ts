console.log(HELPER_VERSION);
