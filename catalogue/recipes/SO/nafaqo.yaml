title: {fr: Nafaqo, en: Nafaqo}
summary:
  fr: Œufs durs enrobés de purée et frits dans une pâte orangée, pour l’iftar et les goûters.
  en: Hard-boiled eggs wrapped in mash and fried in orange batter, for iftar and teatime.
type: snack
servings: 4
minutes: 55
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [fritter orange, egg]}
ingredients:
  - 4 egg
  - 600 g potato | en morceaux | in chunks
  - 1 tsp xawaash
  - 60 g wheat_flour
  - 1 tsp paprika
  - 90 ml water
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Cuisez les pommes de terre 18 min à l’eau et les œufs 10 min.
    en: Boil the potatoes for 18 min and the eggs for 10 min.
  - fr: Faites une purée sèche avec le xawaash et du sel, laissez-la tiédir et moulez-la autour des œufs écalés.
    en: Make a dry mash with the xawaash and salt, let it cool a little and mould it round the shelled eggs.
  - fr: Délayez la farine et le paprika avec l’eau et trempez-y les boules.
    en: Whisk the flour and paprika with the water and dip the balls in it.
  - fr: Faites frire 3 min par fournée dans l’huile à 185 °C et coupez en deux.
    en: Fry in the oil at 185 °C for 3 min per batch and cut in half.
