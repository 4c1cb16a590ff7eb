title: {fr: Tuwo masara, en: Tuwo masara}
aliases: [tuwon masara, maize swallow]
summary:
  fr: Pâte de farine de maïs blanc, le dîner ordinaire du Nord avec une sauce au baobab ou au gombo.
  en: A white maize flour swallow, the ordinary northern supper with baobab or okra soup.
type: side
servings: 4
minutes: 30
frequency: regional
keeps: 1
art: {vessel: calabash, plating: beside, base: ball cream}
ingredients:
  - 360 g maize_flour | blanche et fine | fine and white
  - 1.4 l water
steps:
  - fr: Mouillez deux poignées de farine de maïs d’un peu de l’eau froide. Versez dans le reste de l’eau en ébullition et laissez bouillotter 8 min.
    en: Wet two handfuls of the maize flour with a little of the cold water. Pour into the rest of the water at the boil and let it bubble for 8 min.
  - fr: Serrez cette bouillie avec la farine restante, en battant au bâton à chaque ajout.
    en: Stiffen this gruel with the remaining flour, beating with a stick after each addition.
  - fr: Laissez le tuwo 10 min sous un couvercle à tout petit feu, rebattez-le et servez-le à la louche mouillée.
    en: Leave the tuwo under a lid on the lowest heat for 10 min, beat it again and serve with a wet ladle.
