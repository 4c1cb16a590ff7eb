title: {fr: Ndizi nyama, en: Ndizi nyama}
aliases: [machalari, ndizi na nyama]
summary:
  fr: Bananes vertes mijotées avec du bœuf, le plat des retrouvailles sur les pentes du Kilimandjaro.
  en: Green bananas stewed with beef, the homecoming dish on the slopes of Kilimanjaro.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: everyday
occasions: [christmas, ceremony]
keeps: 3
goes_with: [ke-kachumbari]
art: {vessel: clay, plating: pool, sauce: creamy orange, toppings: [whole_plantain cream, meat, carrot]}
ingredients:
  - 500 g beef | en morceaux | in pieces
  - 15 g ginger | pilé | crushed
  - 800 ml water
  - 10 green_banana
  - 1 onion | émincé | sliced
  - 3 tomato | râpées | grated
  - 1 carrot | en rondelles | sliced
  - 200 ml coconut_milk
  - salt
steps:
  - fr: Attendrissez le bœuf 1 h dans l’eau frémissante avec le gingembre et du sel.
    en: Simmer the beef in the water with the ginger and salt for 1 h to tenderise it.
  - fr: Pelez les bananes vertes au couteau, grattez leurs fils et fendez-les en long.
    en: Peel the green bananas with a knife, scrape off the strings and split them lengthways.
  - fr: Couchez-les sur la viande, recouvrez de l’oignon, des tomates et de la carotte, et cuisez 22 min à couvert.
    en: Lay them on the meat, top with the onion, tomatoes and carrot, and cook, covered, for 22 min.
  - fr: Arrosez du lait de coco et secouez la marmite ; après 6 min, la sauce doit enrober les bananes.
    en: Pour over the coconut milk and shake the pot; after 6 min the sauce should cling to the bananas.
