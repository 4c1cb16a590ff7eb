title: {fr: Bouillie de sorgho à l’arachide, en: Sorghum and peanut porridge}
aliases: [bouillie enrichie]
summary:
  fr: Farine grillée, arachide et pain de singe, la bouillie nourrissante des matins d’harmattan.
  en: Toasted flour, peanut and baobab fruit, the sustaining porridge of harmattan mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
occasions: [suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge tan, toppings: [peanut]}
ingredients:
  - 150 g sorghum_flour
  - 60 g peanut_flour
  - 2 tbsp baobab_fruit_powder
  - 50 g sugar
  - 1.2 l water
steps:
  - fr: Grillez la farine de sorgho 4 min dans la casserole sèche, jusqu’à ce qu’elle embaume. Laissez-la tiédir.
    en: Toast the sorghum flour in the dry pan for 4 min, until fragrant. Let it cool a little.
  - fr: Ajoutez la poudre d’arachide, puis l’eau peu à peu. Cuisez 12 min à petits bouillons en tournant.
    en: Add the ground peanuts, then the water bit by bit. Cook at a gentle bubble for 12 min, stirring.
  - fr: Retirez du feu avant d’incorporer le sucre et le pain de singe, qui garde ainsi son acidité.
    en: Take off the heat before stirring in the sugar and baobab fruit powder, which keeps its tang that way.
