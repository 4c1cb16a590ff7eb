title: {fr: Cocktail bouye-goyave, en: Baobab and guava cooler}
summary:
  fr: Goyaves roses et pain de singe mixés, le « cocktail local » sans alcool des mariages.
  en: Pink guavas blended with baobab fruit, the alcohol-free “local cocktail” of weddings.
type: drink
servings: 6
minutes: 20
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: creamy pink, toppings: [ice]}
ingredients:
  - 6 guava | bien mûres | very ripe
  - 40 g baobab_fruit_powder
  - 1.1 l water | froide | cold
  - 90 g sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Coupez les goyaves en quartiers et mixez-les brièvement avec l’eau, sans broyer les pépins.
    en: Quarter the guavas and blend them briefly with the water, without grinding the seeds.
  - fr: Tamisez, puis remixez 1 min avec la poudre de fruit de baobab et le sucre.
    en: Sieve, then blend again for 1 min with the baobab fruit powder and sugar.
  - fr: Laissez épaissir 10 min au frais, puis servez sur les glaçons.
    en: Let it thicken in the fridge for 10 min, then serve over the ice.
