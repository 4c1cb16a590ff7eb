title: {fr: Besella bel gazar, en: Besella bel gazar}
aliases: [bisilla, petits pois à l’égyptienne, بسلة بالجزر]
summary:
  fr: Petits pois et carottes à la tomate sur du riz aux vermicelles, dans leur version maigre des jours ordinaires.
  en: Peas and carrots in tomato over vermicelli rice, in the meatless version for ordinary days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-roz-bil-shareya, dish: {fr: Besella bel gazar, en: Besella bel gazar}, alternatives: [eg-roz-abyad, eg-pain-baladi]}
art: {vessel: clay, plating: beside, base: rice cream, sauce: chunky red, toppings: [peas, carrot]}
ingredients:
  - 450 g peas
  - 2 carrot | en petits dés | finely diced
  - 1 onion | haché | chopped
  - 1 tin tinned_tomatoes | mixées | blended
  - 1 tsp baharat
  - 2 tbsp vegetable_oil
  - 30 g vermicelli for_starch
  - 250 g short_grain_rice for_starch
  - 1 tbsp vegetable_oil for_starch | pour les vermicelles | for the vermicelli
  - salt
steps:
  - fr: Faites suer l’oignon et les carottes 6 min dans l’huile.
    en: Sweat the onion and carrots in the oil for 6 min.
  - fr: Ajoutez les tomates, les petits pois, le baharat, du sel et de l’eau à fleur. Cuisez 25 min, jusqu’à obtenir une sauce foncée.
    en: Add the tomatoes, peas, baharat, salt and water to barely cover. Cook for 25 min, until the sauce darkens.
  - fr: Pendant ce temps, faites brunir les vermicelles dans leur huile, ajoutez le riz et une fois et demie son volume d’eau salée, et laissez cuire à couvert 18 min à feu doux.
    en: Meanwhile, brown the vermicelli in its oil, add the rice and one and a half times its volume of salted water, and cook, covered, for 18 min over low heat.
    for_starch: true
  - fr: Versez une grande louche de ragoût sur chaque part de riz.
    en: Pour a big ladleful of stew over each helping of rice.
    for_starch: true
