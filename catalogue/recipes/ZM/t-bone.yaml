title: {fr: T-bone et nshima, en: T-bone and nshima}
summary:
  fr: Côte de bœuf bien cuite, sauce à l’oignon et chou, la commande favorite des restaurants de Lusaka.
  en: A well-done steak with onion gravy and cabbage, the favourite order in Lusaka’s restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
festive: true
frequency: sometimes
keeps: 2
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: T-bone, en: T-bone}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: onion red, toppings: [chop, cabbage]}
ingredients:
  - 1 kg beef_on_bone | en T-bones minces | thin T-bone steaks
  - 1 tsp black_pepper
  - 2 tsp paprika
  - 3 tbsp vegetable_oil
  - 2 onion | en rondelles | in rings
  - 3 tomato | râpées | grated
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 300 g cabbage | émincé | shredded
  - salt
steps:
  - fr: Frottez le bœuf de sel, de poivre et de paprika, et saisissez-le 5 min par face dans les deux tiers de l’huile.
    en: Rub the beef with salt, the black pepper and paprika, and sear for 5 min a side in two thirds of the oil.
  - fr: Recouvrez des oignons et des tomates et laissez braiser 20 min sous un couvercle.
    en: Smother with the onions and tomatoes and braise under a lid for 20 min.
  - fr: Pendant ce temps, versez la farine de maïs en pluie dans l’eau frémissante, en battant, et cuisez 18 min à feu doux, jusqu’à ce que le nshima se laisse mouler.
    en: Meanwhile, pour the maize flour slowly into the simmering water, beating, and cook over low heat for 18 min, until the nshima can be moulded.
    for_starch: true
  - fr: Passez le chou 4 min dans le reste de l’huile et dressez-le près de la viande.
    en: Fry the cabbage for 4 min in the remaining oil and plate it beside the meat.
