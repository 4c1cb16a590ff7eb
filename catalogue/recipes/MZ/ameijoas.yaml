title: {fr: Amêijoas au coco, en: Clams in coconut milk}
aliases: [amêijoas com leite de coco]
summary:
  fr: Palourdes de la baie de Maputo ouvertes dans le lait de coco, l’entrée du marché aux poissons.
  en: Maputo bay clams opened in coconut milk, the starter at the fish market.
type: starter
servings: 4
minutes: 80
frequency: rare
keeps: 0
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [mussel beige, chilli], finish: herbs}
ingredients:
  - 1.2 kg clams
  - 200 ml coconut_milk
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasé | crushed
  - 1 tomato | concassée | chopped
  - 1 bird_chilli optional
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites dégorger les palourdes 1 h dans de l’eau froide salée. Jetez celles qui sont cassées ou restent ouvertes.
    en: Purge the clams for 1 h in cold salted water. Discard any that are broken or stay open.
  - fr: Faites fondre l’oignon, l’ail, la tomate et le piment 6 min dans l’huile, puis ajoutez le lait de coco.
    en: Soften the onion, garlic, tomato and chilli in the oil for 6 min, then add the coconut milk.
  - fr: Versez les palourdes, couvrez et secouez 6 min sur feu vif.
    en: Tip in the clams, cover and shake over high heat for 6 min.
  - fr: Écartez les coquilles restées fermées et servez avec le jus.
    en: Throw out any shells still closed and serve with the juices.
