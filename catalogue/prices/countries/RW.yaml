currency: RWF
# Local currency per reference dollar, by category.
scales: {produce: 1020, meat_fish: 1180, grains_starch: 1300, dairy_eggs: 1250, spices_condiments: 1450, oils: 1450, canned_dry: 1350, other: 1450}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  african_aubergine: 750
  amaranth_leaves: 650
  avocado: 750
  beans: 1200
  beef: 7200
  beef_on_bone: 6000
  cabbage: 400
  carrot: 850
  cassava: 550
  cassava_flour: 900
  chicken: 5500
  egg: 3700
  garlic: 4500
  goat: 7500
  green_banana: 550
  kidney_beans: 1200
  maize_flour: 1100
  milk: 900
  onion: 1100
  peanut_flour: 2800
  potato: 600
  rice: 1550
  soured_milk: 1100
  sugar: 1750
  sweet_potato: 500
  tilapia: 5200
  tomato: 1100
  vegetable_oil: 3300
