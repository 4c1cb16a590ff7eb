title: {fr: Touwo sauce gombo sec, en: Tuwo with dried okra sauce}
aliases: [lafoye kogo]
summary:
  fr: La sauce de toute la saison sèche, au gombo pilé du grenier, ici sans viande, sur la pâte de mil.
  en: The sauce of the whole dry season, made from stored pounded okra, here without meat, over millet paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
same_as: bf-to-gombo-sec
starch: {side: ne-touwo-de-mil, dish: {fr: Sauce gombo sec, en: Dried okra sauce}, alternatives: [ne-touwo-de-mais, ne-touwo-de-sorgho, ng-tuwo-shinkafa]}
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: okra khaki}
ingredients:
  - 35 g dried_okra | en poudre | powdered
  - 2 onion | émincés | sliced
  - 3 tbsp peanut_oil
  - 1 tbsp tomato_paste
  - 2 tbsp soumbala | pilé | pounded
  - 1 dried_chilli optional | pilé | pounded
  - 800 ml water | pour la sauce | for the sauce
  - 360 g millet_flour for_starch
  - 1.3 l water for_starch | pour le touwo | for the tuwo
  - salt
steps:
  - fr: "Laissez les oignons brunir franchement dans l’huile, 8 min à feu moyen : ce sont eux qui donnent le goût."
    en: Let the onions brown deeply in the oil, 8 min over medium heat; the flavour comes from them.
  - fr: Ajoutez le concentré de tomate, le soumbala, le piment, du sel et l’eau de la sauce, et faites bouillir 10 min.
    en: Add the tomato purée, locust beans, chilli, salt and the water for the sauce, and boil for 10 min.
  - fr: Pendant ce temps, chauffez l’eau du touwo avec une poignée de farine de mil, en fouettant. Quand elle bout, incorporez le reste et travaillez 18 min à feu doux.
    en: Meanwhile, heat the water for the tuwo with a handful of the millet flour, whisking. When it boils, stir in the rest and work it on low heat for 18 min.
    for_starch: true
  - fr: Versez le gombo séché en pluie fine dans le bouillon, en battant, et cuisez 7 min sans couvercle, jusqu’à ce que la sauce s’étire.
    en: Sprinkle the dried okra finely into the broth, beating, and cook without a lid for 7 min, until the sauce stretches.
