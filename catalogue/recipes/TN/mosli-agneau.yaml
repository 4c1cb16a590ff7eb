title: {fr: Mosli d’agneau, en: Lamb mosli}
aliases: [mosli allouch, koucha, مصلي علوش]
summary:
  fr: Agneau et pommes de terre rôtis au curcuma et au romarin, le plat au four des dimanches.
  en: Lamb and potatoes roasted with turmeric and rosemary, the Sunday oven dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 3
goes_with: [tn-slata-mechouia]
art: {vessel: clay, plating: crown, base: tubers yellow, toppings: [chop, pepper green, tomato]}
ingredients:
  - 850 g lamb_shoulder | en tranches | in thick slices
  - 1.1 kg potato | en quartiers | in wedges
  - 1 onion | émincé | sliced
  - 2 tomato | coupées en deux | halved
  - 2 green_pepper | fendus | split
  - 2 tsp turmeric
  - 1 tsp black_pepper
  - 2 sprig rosemary
  - 3 tbsp olive_oil
  - 350 ml water
  - 1 lemon
  - salt
steps:
  - fr: Dans un plat à four, mélangez l’épaule d’agneau, les pommes de terre et l’oignon avec l’huile, le curcuma, le poivre et du sel.
    en: In a roasting dish, turn the lamb shoulder, potatoes and onion with the oil, turmeric, pepper and salt until yellow.
  - fr: Ajoutez l’eau et le romarin, couvrez et enfournez 1 h 15 à 190 °C (four préchauffé).
    en: Add the water and rosemary, cover and bake in a preheated oven at 190 °C for 1 h 15.
  - fr: Découvrez, intercalez tomates et poivrons et rôtissez 30 min en arrosant, jusqu’à ce que le jus soit presque évaporé.
    en: Uncover, tuck in the tomatoes and green peppers and roast for 30 min, basting, until the juices have nearly gone.
  - fr: Pressez le citron à la sortie du four.
    en: Squeeze the lemon over as it leaves the oven.
