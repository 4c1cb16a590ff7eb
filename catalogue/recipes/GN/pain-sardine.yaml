title: {fr: Pain sardine, en: Sardine roll}
summary:
  fr: Une boîte de sardines partagée dans le pain, avant le travail ou quand le riz de midi est fini.
  en: A tin of sardines shared out in bread, before work or when the midday rice has run out.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
same_as: ci-pain-sardine
art: {vessel: enamel, plating: pile, toppings: [sandwich, small_fish]}
ingredients:
  - 2 tin tinned_sardines
  - 1 onion | en très fines lamelles | very thinly sliced
  - 1 lime
  - 1 tsp chilli_paste optional
  - 1.5 baguette | ou tapalapa | or tapalapa
steps:
  - fr: Pressez le citron vert sur l’oignon et laissez-le perdre son piquant 5 min.
    en: Squeeze the lime over the onion and let it lose its bite for 5 min.
  - fr: Arrosez la mie des baguettes d’un peu d’huile de la boîte, puis écrasez-y les sardines à la fourchette.
    en: Moisten the crumb of the baguettes with a little oil from the tin, then crush the sardines into it with a fork.
  - fr: Ajoutez l’oignon et, pour qui en veut, la purée de piment.
    en: Add the onion and, for those who want it, the chilli paste.
