title: {fr: Touwo sauce moringa, en: Tuwo with moringa sauce}
aliases: [sauce kopto, miyar zogala]
summary:
  fr: Les feuilles de moringa des jardins du fleuve, liées à l’arachide, pour la pâte de sorgho du soir.
  en: Moringa leaves from the river gardens, bound with peanut, for the evening’s sorghum paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
same_as: ng-miyan-zogale
starch: {side: ne-touwo-de-sorgho, dish: {fr: Sauce moringa, en: Moringa sauce}, alternatives: [ne-touwo-de-mil, ne-touwo-de-mais, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: leafy green}
ingredients:
  - 250 g moringa_leaves | effeuillées | stripped from the stalks
  - 1 onion | haché | chopped
  - 3 tomato | concassées | chopped
  - 1 tbsp peanut_oil
  - 70 g peanut_paste
  - 1 tbsp soumbala
  - 1 red_chilli optional
  - 700 ml water | pour la sauce | for the sauce
  - 350 g sorghum_flour for_starch
  - 1.3 l water for_starch | pour le touwo | for the tuwo
  - salt
steps:
  - fr: Donnez au moringa un premier bouillon de 8 min et égouttez-le.
    en: Boil the moringa for 8 min and drain it.
  - fr: Faites fondre l’oignon et les tomates 5 min dans l’huile. Délayez-y la pâte d’arachide avec l’eau de la sauce.
    en: Soften the onion and tomatoes in the oil for 5 min. Blend in the peanut butter with the water for the sauce.
  - fr: Ajoutez les feuilles, le soumbala, le piment entier et du sel. Laissez mijoter 25 min, jusqu’à ce que des gouttes d’huile se forment dessus.
    en: Add the leaves, locust beans, whole chilli and salt. Simmer for 25 min, until drops of oil form on top.
  - fr: Pendant ce temps, mêlez la moitié de la farine de sorgho à l’eau froide du touwo et faites bouillir en remuant. Ajoutez l’autre moitié et retournez la masse 18 min à feu doux.
    en: Meanwhile, mix half the sorghum flour into the cold water for the tuwo and bring to the boil, stirring. Add the other half and keep stirring on low heat for 18 min.
    for_starch: true
