channels:
  - conda-forge
dependencies:
  - flake8=7.3.0
  - numpy
  - polyline=2.0.4
  - roaring-landmask=0.10.1
  - shapely=2.1.2
