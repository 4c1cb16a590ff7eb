title: {fr: Ubugali, en: Ubugali}
aliases: [ubugari, ubugali bw’imyumbati, pâte de manioc]
summary:
  fr: Pâte de manioc souple et collante, que l’on trempe dans la sauce au Rwanda comme au Burundi.
  en: A soft, sticky cassava paste, dipped into the sauce in Rwanda and Burundi alike.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 0
same_as: cd-fufu-de-manioc
art: {vessel: clay, plating: pool, base: ball beige}
ingredients:
  - 850 ml water
  - 340 g cassava_flour
steps:
  - fr: Chauffez l’eau ; dès qu’elle bout, saupoudrez-la d’un peu de farine de manioc, laissez monter, puis versez tout le reste.
    en: Heat the water; as soon as it boils, dust it with a little cassava flour, let it rise, then pour in all the rest.
  - fr: Tenez fermement la casserole et pétrissez à la spatule 8 min sur feu doux, jusqu’à ce qu’il ne reste aucun point blanc.
    en: Hold the pan firmly and knead with a paddle for 8 min over low heat, until no white specks remain.
  - fr: Moulez en boule dans un bol humide et mangez sans attendre.
    en: Mould into a ball in a damp bowl and eat straight away.
