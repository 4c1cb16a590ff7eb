title: {fr: Omisagwe, en: Omisagwe}
aliases: [Etsako groundnut soup]
summary:
  fr: Sauce etsako d’arachides grillées et moulues, à l’huile rouge, que l’on mange avec l’eba de midi.
  en: An Etsako soup of toasted, ground peanuts and palm oil, eaten with the midday eba.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 3
freezes: true
starch: {side: ng-eba, dish: {fr: Omisagwe, en: Omisagwe}, alternatives: [ng-poundo, ng-pounded-yam, ng-amala, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: bowl, plating: beside, base: ball cream, sauce: minced caramel orange, toppings: [drumstick, leaves]}
ingredients:
  - 160 g raw_peanuts
  - 700 g chicken | en morceaux | in pieces
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 2 tbsp ground_crayfish
  - 0.5 tsp ashanti_pepper
  - 30 g bitterleaf | lavées | washed
  - 320 g gari for_starch
  - salt
steps:
  - fr: Couvrez le poulet et l’oignon d’eau salée et laissez-les frémir 30 min, jusqu’à ce que le jus soit clair.
    en: Cover the chicken and onion with salted water and simmer for 30 min, until the juices run clear.
  - fr: Pendant ce temps, blondissez les arachides 8 min à sec. Une fois refroidies, broyez-les en poudre avec le poivre des Ashantis.
    en: Meanwhile, dry-toast the peanuts for 8 min until pale gold. Once cool, grind them to a powder with the Ashanti pepper.
  - fr: Remuez cette poudre 3 min dans l’huile de palme tiède, puis détendez-la avec le bouillon. Ajoutez le poulet, le piment pilé et la poudre de crevettes.
    en: Stir this powder in the warm palm oil for 3 min, then loosen it with the broth. Add the chicken, pounded Scotch bonnet and ground crayfish.
  - fr: Cuisez 20 min à feu doux en grattant le fond, et ajoutez les feuilles de ndolé vers la fin.
    en: Cook over low heat for 20 min, scraping the base, and add the bitterleaf towards the end.
  - fr: Mouillez le gari d’eau bouillante jusqu’à pouvoir le modeler et servez-le avec la sauce.
    en: Wet the gari with boiling water until it can be moulded and serve it with the soup.
    for_starch: true
