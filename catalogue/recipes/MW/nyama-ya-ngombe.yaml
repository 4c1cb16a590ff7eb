title: {fr: Bœuf au chou et nsima, en: Beef with cabbage and nsima}
aliases: [nyama ya ng’ombe]
summary:
  fr: Bœuf en sauce et chou passé dans le même jus, l’assiette des petits restaurants et des grands rassemblements.
  en: Beef in gravy with cabbage turned in the same juices, the plate of small restaurants and big gatherings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: sometimes
keeps: 3
starch: {side: mw-nsima, dish: {fr: Bœuf au chou, en: Beef with cabbage}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: chunky brown, toppings: [meat, cabbage]}
ingredients:
  - 500 g beef | en cubes | cubed
  - 700 ml water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 1 tsp paprika
  - 400 g cabbage | émincé | shredded
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 330 g maize_flour for_starch | complète | wholegrain
  - salt
steps:
  - fr: Faites bouillir doucement le bœuf 1 h 10 dans l’eau salée, jusqu’à ce qu’il en reste à peine une louche.
    en: Boil the beef gently in the salted water for 1 h 10, until barely a ladleful remains.
  - fr: Ajoutez l’huile, l’oignon, les tomates et le paprika, et remuez 12 min à feu moyen.
    en: Add the oil, onion, tomatoes and paprika, and stir over medium heat for 12 min.
  - fr: Pendant ce temps, délayez la moitié de la farine de maïs dans l’eau, laissez bouillir 15 min et terminez le nsima avec l’autre moitié.
    en: Meanwhile, mix half the maize flour into the water, let it boil for 15 min and finish the nsima with the other half.
    for_starch: true
  - fr: Repoussez la viande d’un côté, mettez le chou dans la sauce et cuisez-le 7 min sous le couvercle.
    en: Push the meat to one side, put the cabbage in the gravy and cook it under the lid for 7 min.
