title: {fr: Ourkimen, en: Ourkimen}
aliases: [urkimen, orkimen, أوركيمن]
summary:
  fr: Potée de céréales et de légumes secs de l’Anti-Atlas pour Yennayer, le nouvel an amazigh, ici dans sa version sans viande.
  en: An Anti-Atlas pot of grains and pulses for Yennayer, the Amazigh new year, here in its meatless version.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: regional
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Faites tremper ensemble le blé, le maïs, les pois chiches et les fèves.
  en: Soak the wheat berries, maize, chickpeas and broad beans together.
art: {vessel: clay, plating: pool, sauce: beans tan gold, toppings: [chickpeas, beans brown]}
ingredients:
  - 150 g wheat_berries
  - 100 g dried_maize
  - 100 g chickpeas
  - 120 g dried_broad_beans
  - 100 g lentils
  - 80 g pearl_barley
  - 2 turnip | en dés | diced
  - 1 onion | haché | chopped
  - 2 tsp cumin
  - 1 tsp turmeric
  - 5 tbsp olive_oil
  - 3 l water
  - salt
steps:
  - fr: Égouttez les céréales et les légumes secs trempés, couvrez-les de l’eau et maintenez une forte ébullition 10 min.
    en: Drain the soaked grains and pulses, cover with the water and boil hard for 10 min.
  - fr: Ajoutez l’oignon et le curcuma et laissez frémir 1 h 40 à couvert.
    en: Add the onion and turmeric and simmer, covered, for 1 h 40.
  - fr: Versez l’orge, les lentilles et les navets. Cuisez encore 50 min en raclant le fond, jusqu’à ce que le maïs soit tendre et le bouillon épais.
    en: Tip in the barley, lentils and turnips. Cook for another 50 min, scraping the bottom, until the maize is tender and the broth thick.
  - fr: Salez, ajoutez le cumin et servez dans des bols, l’huile versée dessus.
    en: Season, add the cumin and serve in bowls with the oil poured on top.
