title: {fr: Sauce de bœuf et riz, en: Beef in tomato sauce with rice}
aliases: [isosi y’inyama, inyama]
summary:
  fr: Bœuf dans une sauce rouge à l’ail et au romarin, le morceau de choix des buffets et des dimanches.
  en: Beef in a red sauce with garlic and rosemary, the prize of buffets and Sundays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
festive: true
frequency: sometimes
occasions: [christmas, easter, ceremony]
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: tz-wali-mweupe, dish: {fr: Sauce de bœuf, en: Beef in tomato sauce}, alternatives: [rw-ubugali, rw-kawunga]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meat, pepper]}
ingredients:
  - 600 g beef | en cubes | cubed
  - 900 ml water
  - 1 sprig rosemary
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | écrasé | crushed
  - 1 green_pepper | en dés | diced
  - 3 tomato | pelées, hachées | peeled and chopped
  - 2 tbsp tomato_paste
  - 340 g rice for_starch
  - salt
steps:
  - fr: Faites frémir le bœuf 1 h 10 à couvert dans l’eau salée, avec le romarin. Égouttez-le au-dessus d’un bol.
    en: Simmer the beef with the rosemary in the salted water, covered, for 1 h 10. Drain it over a bowl.
  - fr: Faites-le bien dorer 7 min dans l’huile bien chaude, puis ajoutez les oignons, l’ail et le poivron pour 4 min.
    en: Fry it to a crust in the very hot oil for 7 min, then add the onions, garlic and green pepper for 4 min.
  - fr: Incorporez les tomates et le concentré de tomate, mouillez du jus de cuisson et laissez mijoter 22 min, en sauce lisse et encore coulante.
    en: Stir in the tomatoes and tomato purée, add the cooking liquid and simmer for 22 min, to a smooth sauce that still runs.
  - fr: Pendant ce temps, laissez le riz absorber le double de son volume d’eau salée, 18 min sur feu doux, sans le découvrir.
    en: Meanwhile, leave the rice to absorb double its volume of salted water, 18 min on a gentle flame, without uncovering it.
    for_starch: true
