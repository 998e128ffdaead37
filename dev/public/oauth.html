<!doctype html>
<title>Returning to Sitepano</title>
<script>
  opener.postMessage(location.href, location.origin);
</script>
