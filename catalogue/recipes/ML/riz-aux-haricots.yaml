title: {fr: Riz aux haricots et au karité, en: Rice and beans with shea butter}
summary:
  fr: Niébé et riz cuits très tendres dans la même eau, parfumés de karité à l’échalote, un déjeuner économique.
  en: Beans and rice cooked very soft in the same pot and scented with shallot shea butter, a thrifty lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 1
same_as: bf-benga
art: {vessel: calabash, plating: crown, base: rice beige, toppings: [beans brown, onion caramel], finish: spice}
ingredients:
  - 180 g black_eyed_peas
  - 1.4 l water
  - 240 g rice
  - 3 tbsp shea_butter
  - 6 shallot | en rondelles | sliced
  - 1 tbsp soumbala
  - 2 dried_chilli optional
  - salt
steps:
  - fr: Faites bouillir le niébé 10 min à gros bouillons dans l’eau, puis couvrez et cuisez 25 min à feu moyen, jusqu’à ce qu’il soit presque tendre.
    en: Boil the beans hard in the water for 10 min, then cover and cook for 25 min over medium heat, until nearly tender.
  - fr: Ajoutez le riz et du sel et cuisez 22 min à couvert et à feu doux, jusqu’à absorption.
    en: Add the rice and salt and cook, covered, on low heat for 22 min, until the water has gone.
  - fr: Pendant ce temps, faites frire les échalotes 10 min dans le beurre de karité, dont elles adoucissent l’odeur. Pilez à sec le soumbala et les piments.
    en: Meanwhile, fry the shallots for 10 min in the shea butter, whose smell they soften. Pound the locust beans and chillies dry.
  - fr: Versez les échalotes et leur karité sur le plat, et laissez chacun le saupoudrer de soumbala pimenté.
    en: Pour the shallots and their shea butter over the dish and let everyone dust it with the locust bean and chilli powder.
