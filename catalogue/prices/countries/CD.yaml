currency: CDF
# Local currency per reference dollar, by category.
scales: {produce: 2700, meat_fish: 2500, grains_starch: 2600, dairy_eggs: 2900, spices_condiments: 2700, oils: 2500, canned_dry: 2700, other: 2700}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  amaranth_leaves: 2000
  baguette: 3300
  beef: 19000
  cassava: 1200
  cassava_flour: 1800
  cassava_leaves: 1700
  cassava_stick: 2000
  chicken: 8500
  chicken_thigh: 7000
  egg: 8800
  goat: 20000
  green_plantain: 2800
  kidney_beans: 4600
  mackerel: 6500
  maize_flour: 2100
  milk: 5000
  onion: 3800
  palm_oil: 3900
  plantain: 2800
  potato: 3500
  rice: 2700
  ripe_plantain: 2800
  salt_cod: 19000
  smoked_catfish: 28000
  smoked_fish: 21000
  sugar: 3300
  tomato: 3800
  vegetable_oil: 5800
