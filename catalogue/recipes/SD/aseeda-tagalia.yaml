title: {fr: Assida bel tagalia, en: Aseeda with tagalia}
aliases: [mullah tagalia, taqaliya, عصيدة بالتقلية, ملاح تقلية]
summary:
  fr: Dôme de sorgho acidulé dans une sauce rouge de viande hachée et de gombo séché, le cœur de l’iftar soudanais.
  en: A tangy sorghum dome in a red sauce of mince and dried okra, the heart of a Sudanese iftar.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
occasions: [iftar, eid_fitr, friday]
keeps: 3
freezes: true
goes_with: [sd-balila-adasi, eg-karkadeh]
starch: {side: sd-asida, dish: {fr: Moulah tagalia, en: Mullah tagalia}, alternatives: [sd-gurasa, sd-kisra, sd-asida-dukhun]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: minced red orange, toppings: []}
ingredients:
  - 3 onion | émincés | sliced
  - 4 tbsp vegetable_oil
  - 300 g minced_beef
  - 4 tbsp tomato_paste
  - 3 clove garlic | pilées | crushed
  - 2 tsp ground_coriander
  - 2 tbsp dried_okra | en poudre | powdered
  - 700 ml water
  - 320 g sorghum_flour for_starch
  - 100 g yoghurt for_starch | pour remplacer la fermentation de la pâte | in place of fermenting the batter
  - salt
steps:
  - fr: Faites frire les oignons 15 min dans l’huile, jusqu’à ce qu’ils soient bruns et secs, puis pilez-les.
    en: Fry the onions in the oil for 15 min, until brown and dry, then pound them.
  - fr: Dorez le bœuf haché dans la même huile. Ajoutez les oignons, le concentré de tomate, l’eau et du sel, et laissez mijoter 35 min.
    en: Brown the minced beef in the same oil. Add the onions, tomato purée, water and salt, and simmer for 35 min.
  - fr: Pendant ce temps, délayez la farine de sorgho avec le yaourt et deux fois son volume d’eau. Battez 20 min sur le feu et tassez dans un bol mouillé.
    en: Meanwhile, mix the sorghum flour with the yoghurt and twice its volume of water. Beat over the heat for 20 min and pack into a wet bowl.
    for_starch: true
  - fr: Incorporez au fouet le gombo séché, l’ail et la coriandre à la sauce, et cuisez 5 min, jusqu’à ce qu’elle soit filante.
    en: Whisk the dried okra, garlic and coriander into the sauce and cook for 5 min, until it draws into threads.
  - fr: Renversez l’assida dans un plat creux et versez la sauce tout autour.
    en: Turn the aseeda into a deep dish and pour the sauce all round.
    for_starch: true
