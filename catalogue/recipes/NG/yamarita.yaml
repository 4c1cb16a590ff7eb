title: {fr: Yamarita, en: Yamarita}
aliases: [doya da kwai, dundun oniyeri, egg-coated yam]
summary:
  fr: Bâtons d’igname enrobés d’œuf et frits, au petit-déjeuner ou à la rupture du jeûne.
  en: Yam fingers dipped in egg and fried, for breakfast or for breaking the fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [roll yellow, pepper red]}
ingredients:
  - 800 g yam
  - 3 egg
  - 40 g wheat_flour
  - 0.5 red_pepper | haché très fin | very finely chopped
  - 0.5 tsp chilli_powder optional
  - 0.5 tsp garlic_powder
  - 400 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Taillez l’igname pelée en rectangles d’un doigt d’épaisseur et cuisez-les 12 min à l’eau salée, tendres mais entiers. Laissez-les sécher.
    en: Cut the peeled yam into finger-thick slabs and boil in salted water for 12 min, until tender but intact. Let them dry.
  - fr: Battez les œufs avec le poivron, le piment et l’ail en poudre.
    en: Beat the eggs with the red pepper, chilli powder and garlic powder.
  - fr: Roulez l’igname dans la farine, puis dans l’œuf.
    en: Roll the yam in the flour, then in the egg.
  - fr: Faites frire 3 min par fournée dans l’huile à 170 °C, en retournant, jusqu’à ce que l’enrobage soit gonflé et blond. Égouttez bien.
    en: Fry in the oil at 170 °C for 3 min per batch, turning, until the coating is puffed and pale gold. Drain well.
