title: {fr: Couscous de maïs, en: Fufu corn}
aliases: [fufu de maïs, corn fufu]
summary:
  fr: La boule de farine de maïs de l’Ouest et du Nord, qui porte au Cameroun le nom de couscous.
  en: The ball of maize flour of the West and North, which French-speaking Cameroon calls couscous.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 340 g maize_flour
  - 1.2 l water
steps:
  - fr: Délayez un tiers de la farine de maïs dans un tiers de l’eau. Faites bouillir le reste de l’eau, versez-y ce mélange et remuez 5 min.
    en: Mix a third of the maize flour with a third of the water. Boil the rest of the water, pour the mixture in and stir for 5 min.
  - fr: Incorporez le reste de farine par poignées, en tournant fort au bâton pour casser les grumeaux.
    en: Work in the remaining flour by the handful, stirring hard with a wooden stick to break the lumps.
  - fr: Couvrez et laissez 15 min à feu doux, en retournant la pâte de temps en temps. Moulez-la en boules dans un bol humide.
    en: Cover and leave on low heat for 15 min, stirring now and then. Mould it into balls in a damp bowl.
