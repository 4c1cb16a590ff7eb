title: {fr: Riz aux haricots et au karité, en: Rice and beans with shea butter}
summary:
  fr: Niébé et riz cuits très tendres dans la même eau, parfumés de karité à l’échalote, un déjeuner économique.
  en: Beans and rice cooked very soft in the same pot and scented with shallot shea butter, a thrifty lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
art: {vessel: calabash, plating: crown, base: rice beige, toppings: [beans brown, onion caramel], finish: spice}
ingredients:
  - 180 g black_eyed_peas
  - 1.4 l water
  - 240 g rice
  - 3 tbsp shea_butter
  - 6 shallot | en rondelles | sliced
  - 1 tbsp soumbala
  - 2 dried_chilli
  - salt
steps:
  - fr: Lancez le niébé dans l’eau à gros bouillons 10 min, puis couvrez et comptez 25 min à feu moyen.
    en: Start the beans in the water at a hard boil for 10 min, then cover and allow 25 min over medium heat.
  - fr: Ajoutez le riz et du sel et laissez 22 min à feu doux, jusqu’à absorption.
    en: Add the rice and salt and leave on low heat for 22 min, until the water has gone.
  - fr: Pendant ce temps, faites frire les échalotes 10 min dans le beurre de karité, dont elles adoucissent l’odeur. Pilez à sec le soumbala et les piments.
    en: Meanwhile, fry the shallots for 10 min in the shea butter, whose smell they soften. Pound the locust beans and chillies dry.
  - fr: Arrosez le plat de karité et laissez chacun le poudrer de condiment.
    en: Pour the shea butter over the dish and let everyone dust it with the seasoning.
