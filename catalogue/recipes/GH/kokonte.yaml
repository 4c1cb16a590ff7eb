title: {fr: Kokonte, en: Kokonte}
aliases: [konkonte, face the wall, lapiwa]
summary:
  fr: Pâte brune de manioc séché au soleil, bon marché, pour la soupe d’arachide ou de noix de palme.
  en: A cheap brown dumpling of sun-dried cassava, for groundnut or palm nut soup.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball brown}
ingredients:
  - 340 g cassava_flour | de cossettes séchées | from dried chips
  - 1 l water
steps:
  - fr: Faites bouillir l’eau et retirez-en un bol. Versez la farine de manioc dans la marmite en l’écrasant aussitôt à la spatule.
    en: Boil the water and remove a bowlful. Pour the cassava flour into the pot, crushing it at once with a paddle.
  - fr: Travaillez 15 min à feu doux, en rendant l’eau du bol par petites doses, jusqu’à ce que la pâte fonce et brille.
    en: Work it over low heat for 15 min, giving back the water from the bowl in small doses, until it darkens and shines.
  - fr: Faites-la rouler dans un récipient mouillé pour l’arrondir.
    en: Roll it about in a wet basin to make it round.
