title: {fr: Touwo de sorgho sauce courge, en: Sorghum tuwo with pumpkin sauce}
aliases: [miyar kabewa]
summary:
  fr: Sauce douce de potiron au soumbala, versée le soir sur la pâte de sorgho, ici sans viande.
  en: A mild pumpkin and locust bean sauce, poured over sorghum tuwo in the evening, here without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
starch: {side: ne-touwo-de-sorgho, dish: {fr: Sauce courge, en: Pumpkin sauce}, alternatives: [ne-touwo-de-mil, ng-tuwo-shinkafa, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball brown, sauce: chunky orange, toppings: [pumpkin, chilli]}
ingredients:
  - 800 g pumpkin
  - 2 onion
  - 2 tomato
  - 1 red_chilli optional
  - 1 tbsp soumbala
  - 3 tbsp vegetable_oil
  - 330 g sorghum_flour for_starch
  - salt
steps:
  - fr: Émincez les oignons et les tomates et laissez-les fondre 6 min dans l’huile.
    en: Slice the onions and tomatoes and let them soften in the oil for 6 min.
  - fr: Ajoutez le potiron pelé, en cubes, le soumbala, le piment entier, du sel et de l’eau à mi-hauteur. Couvrez et laissez cuire 25 min.
    en: Add the peeled, cubed pumpkin, locust beans, whole chilli, salt and water to come halfway. Cook, covered, for 25 min.
  - fr: Pendant ce temps, délayez la farine de sorgho dans le double de son volume d’eau froide et cuisez-la 20 min à feu doux, en la battant jusqu’à ce qu’elle soit compacte.
    en: Meanwhile, mix the sorghum flour with double its volume of cold water and cook over low heat for 20 min, beating until compact.
    for_starch: true
  - fr: Ôtez le piment et écrasez le potiron à moitié avant de servir.
    en: Take out the chilli and half-mash the pumpkin before serving.
