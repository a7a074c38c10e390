from django.urls import path

from community.views.members import BlockListView, BlockView, FollowView, ProfileView
from community.views.posts import PostListView, PostView, ReactionView
from community.views.replies import ReplyListView, ReplyView

urlpatterns = [
    path("posts", PostListView.as_view()),
    path("posts/<uuid:id>", PostView.as_view()),
    path("posts/<uuid:id>/reaction", ReactionView.as_view()),
    path("posts/<uuid:id>/replies", ReplyListView.as_view()),
    path("replies/<uuid:id>", ReplyView.as_view()),
    path("users/<uuid:id>", ProfileView.as_view()),
    path("follows/<uuid:id>", FollowView.as_view()),
    path("blocks", BlockListView.as_view()),
    path("blocks/<uuid:id>", BlockView.as_view()),
]
