title: {fr: Kafteji, en: Kafteji}
aliases: [keftaji, kaftaji, كفتاجي]
summary:
  fr: Légumes et œufs frits, hachés ensemble à deux couteaux, le déjeuner de rue de Kairouan.
  en: Fried vegetables and eggs chopped together with two knives, the street lunch of Kairouan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 1
starch: {side: dz-baguette, dish: {fr: Kafteji, en: Kafteji}, alternatives: [ma-pain-rond]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: minced orange, toppings: [poached_egg, pepper green], finish: herbs}
ingredients:
  - 3 potato | en bâtonnets | in sticks
  - 400 g pumpkin | en tranches fines | thinly sliced
  - 3 green_pepper | fendus | split
  - 2 green_chilli optional | fendus | split
  - 3 tomato | coupées en deux et épépinées | halved and seeded
  - 4 egg
  - 2 tsp tabil
  - 0.5 bunch parsley | haché | chopped
  - 500 ml vegetable_oil for_frying
  - 1 baguette for_starch
  - salt
steps:
  - fr: Essuyez bien les légumes. Dans l’huile à 175 °C, faites frire tour à tour les pommes de terre 9 min par fournée, le potiron 6 min, puis les poivrons et les piments 5 min. Égouttez-les.
    en: Dry the vegetables well. In the oil at 175 °C, fry in turn the potatoes for 9 min per batch, the pumpkin for 6 min, then the green peppers and chillies for 5 min. Drain them.
  - fr: Ne gardez qu’un film d’huile et poêlez les tomates 5 min, puis les œufs 3 min.
    en: Keep only a film of oil and fry the tomatoes for 5 min, then the eggs for 3 min.
  - fr: Réunissez tout dans un saladier avec le tabil et du sel, et hachez en croisant deux couteaux.
    en: Put everything in a bowl with the tabil and salt, and chop by crossing two knives.
  - fr: Couvrez de persil.
    en: Cover with the parsley.
  - fr: Mangez tiède avec la baguette.
    en: Eat warm with the baguette.
    for_starch: true
