title: {fr: Ndakala sautés, en: Fried ndakala}
aliases: [fretins séchés]
summary:
  fr: Fretins séchés rendus croustillants avec oignon et pili-pili, un repas bon marché avec la chikwangue.
  en: Tiny dried fish crisped with onion and hot chilli, a cheap meal with chikwangue.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
starch: {side: cd-chikwangue, dish: {fr: Ndakala sautés, en: Fried ndakala}, alternatives: [cd-fufu-mais-manioc, cd-fufu-de-manioc]}
art: {vessel: enamel, plating: beside, base: sticks, toppings: [small_fish brown, onion, chilli]}
ingredients:
  - 180 g dried_small_fish
  - 2 onion
  - 1 tomato
  - 2 bird_chilli optional
  - 4 tbsp vegetable_oil
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
steps:
  - fr: Trempez les petits poissons séchés 5 min dans de l’eau chaude, sortez-les en laissant le sable au fond et épongez-les.
    en: Soak the small dried fish in hot water for 5 min, lift them out leaving the sand behind, and pat dry.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés dès que les poissons sont prêts.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped as soon as the fish are ready.
    for_starch: true
  - fr: Faites-les sauter 7 min dans l’huile, jusqu’à ce qu’ils craquent sous la dent.
    en: Fry them in the oil for 7 min, until they crunch.
  - fr: Ajoutez les oignons, la tomate et les piments émincés et remuez 4 min seulement, afin que les poissons restent croustillants.
    en: Add the sliced onions, tomato and chillies and stir for just 4 min, so that the fish stay crisp.
