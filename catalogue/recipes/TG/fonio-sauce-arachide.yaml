title: {fr: Fonio et pintade à l’arachide, en: Fonio with guinea fowl and peanut}
summary:
  fr: Pintade en sauce d’arachide sur du fonio, la céréale que les Akposso et les Akébou célèbrent à la fête Ovazu.
  en: Guinea fowl in peanut sauce on fonio, the grain that the Akposso and Akébou celebrate at the Ovazu festival.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: gn-fonio-nature, dish: {fr: Pintade à l’arachide, en: Guinea fowl in peanut sauce}, alternatives: [ci-riz-blanc, ng-pounded-yam]}
art: {vessel: calabash, plating: beside, base: couscous beige, sauce: creamy caramel, toppings: [drumstick, chilli green]}
ingredients:
  - 1 kg guinea_fowl | en morceaux | in pieces
  - 300 g fonio for_starch | précuit | precooked
  - 100 g peanut_paste
  - 3 tomato
  - 1 onion
  - 20 g ginger
  - 3 green_chilli optional
  - 900 ml water
  - salt
steps:
  - fr: Colorez la pintade côté peau, 10 min, dans une cocotte sèche.
    en: Brown the guinea fowl skin side down in a dry pot for 10 min.
  - fr: Mixez la pâte d’arachide, les tomates, l’oignon et le gingembre avec l’eau et versez sur la volaille.
    en: Blend the peanut paste, tomatoes, onion and ginger with the water and pour over the bird.
  - fr: Ajoutez les piments, salez et cuisez 55 min à feu doux, jusqu’à ce que les cuisses soient tendres et bien cuites.
    en: Add the chillies, season and cook on low for 55 min, until the legs are tender and cooked through.
  - fr: Couvrez le fonio de deux fois son volume d’eau bouillante, laissez-le 7 min sous un couvercle et égrenez-le avant de le napper de sauce.
    en: Cover the fonio with twice its volume of boiling water, leave under a lid for 7 min and fluff before adding the sauce.
    for_starch: true
