title: {fr: Njegere za nazi, en: Njegere za nazi}
aliases: [wali njegere]
summary:
  fr: Petits pois en sauce coco sur du riz, un déjeuner familial de saison.
  en: Peas in coconut sauce over rice, a family lunch when they are in season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Njegere za nazi, en: Njegere za nazi}, alternatives: [tz-wali-wa-nazi, ke-chapati-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: creamy gold, toppings: [peas, carrot]}
ingredients:
  - 280 g rice for_starch
  - 1 onion | haché | chopped
  - 1 carrot | en dés | diced
  - 0.5 green_pepper | en dés | diced
  - 1 tbsp vegetable_oil
  - 2 tomato | râpées | grated
  - 450 g peas | écossés | shelled
  - 220 ml coconut_milk
  - salt
steps:
  - fr: Faites suer l’oignon, la carotte et le poivron vert dans l’huile 5 min, puis les tomates 5 min.
    en: Sweat the onion, carrot and green pepper in the oil for 5 min, then the tomatoes for 5 min.
  - fr: Ajoutez les petits pois et le lait de coco, salez et tournez 10 min à feu doux pour que la sauce ne tranche pas.
    en: Add the peas and coconut milk, season and stir over low heat for 10 min so the sauce does not split.
  - fr: Pendant ce temps, jetez le riz dans deux fois son volume d’eau bouillante salée, couvrez et laissez cuire 16 min à feu doux.
    en: Meanwhile, throw the rice into twice its volume of boiling salted water, cover and lower the flame for 16 min.
    for_starch: true
