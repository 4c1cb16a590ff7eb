title: {fr: Funge de maïs, en: Maize funge}
aliases: [pirão, funge de milho]
summary:
  fr: La pâte de farine de maïs du centre et du sud de l’Angola, plus ferme et plus claire que celle de manioc.
  en: The maize flour paste of central and southern Angola, firmer and paler than the cassava kind.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: mash cream}
ingredients:
  - 340 g maize_flour | fuba de milho | fuba de milho
  - 1.2 l water
steps:
  - fr: Prélevez un bol de l’eau, froide, pour y délayer un tiers de la farine de maïs. Versez dans le reste de l’eau en ébullition et laissez bouillonner 8 min.
    en: Take a bowl of the water, cold, to mix a third of the maize flour to a paste. Pour into the rest of the water as it boils and let it bubble for 8 min.
  - fr: Ajoutez la farine restante et battez au bâton 12 min sur feu doux, jusqu’à ce que le funge soit lisse et lourd.
    en: Add the remaining flour and beat with a stick for 12 min over low heat, until the funge is smooth and heavy.
  - fr: Détachez les parts avec une soucoupe trempée dans l’eau.
    en: Scoop out helpings with a saucer dipped in water.
